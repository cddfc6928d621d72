import type { Instant } from '@seller-console/domain';
import type { Generated } from 'kysely';

declare module '../../platform/database/connection' {
  interface Tables {
    media: {
      id: string;
      digest: string;
      content_type: string;
      from_marketplace: boolean;
      created_at: Generated<Instant>;
    };
    seller_media: { seller_id: string; media_id: string };
  }
}
