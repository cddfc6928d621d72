export { Fragment as SheetLayer } from 'react';
