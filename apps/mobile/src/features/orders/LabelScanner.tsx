import { CameraView, useCameraPermissions } from 'expo-camera';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components';
import { radius } from '@/constants/theme';
import { haptics } from '@/services/haptics';
import { toast } from '@/services/toast';

export interface LabelScannerProps {
  onScan(code: string): void;
}

/** Reads only the one-dimensional codes: a label's square codes hold the whole address too. */
export function LabelScanner({ onScan }: LabelScannerProps): ReactElement {
  const { t } = useTranslation();
  const [, askForCamera] = useCameraPermissions({ get: false });
  const [scanning, setScanning] = useState(false);

  async function start(): Promise<void> {
    if ((await askForCamera()).granted) setScanning(true);
    else toast.info(t('orders.ship.noCamera'));
  }

  if (!scanning)
    return <Button kind="outline" icon="barcode-outline" label={t('orders.ship.scan')} onPress={start} />;
  return (
    <>
      <CameraView
        style={{ height: 200, borderRadius: radius.tile, overflow: 'hidden' }}
        barcodeScannerSettings={{ barcodeTypes: ['code128', 'code39', 'code93', 'itf14', 'codabar'] }}
        onBarcodeScanned={({ data }) => {
          haptics.success();
          setScanning(false);
          // GS1 codes separate their parts with control characters.
          onScan(data.replace(/[^ -~]/g, ''));
        }}
      />
      <Button kind="plain" label={t('orders.ship.stopScanning')} onPress={() => setScanning(false)} />
    </>
  );
}
