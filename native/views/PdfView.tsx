import type { ReactElement } from 'react';
import Pdf from 'react-native-pdf';
import type { PdfProps } from '../../app/device';

const FIT_WIDTH = 0;
const MAX_ZOOM = 5;

export function PdfView({ uri, password, zoom, onLoad, onPage, onError }: PdfProps): ReactElement {
  return (
    <Pdf
      // It does not open the file again when only the password changes.
      key={password}
      source={{ uri }}
      password={password}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      scale={zoom}
      maxScale={MAX_ZOOM}
      style={{ flex: 1, backgroundColor: 'transparent' }}
      onLoadComplete={(pageCount) => onLoad(pageCount)}
      onPageChanged={(page) => onPage(page)}
      onError={({ message }) => onError(/password required/i.test(message) ? 'password' : 'unreadable')}
    />
  );
}
