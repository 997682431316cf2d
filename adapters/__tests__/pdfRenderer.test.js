import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { pdfRenderer } from '../pdfRenderer';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/a.pdf', numberOfPages: 1 })),
}));

const REQUEST = {
  html: '<!doctype html><p>a</p>',
  widthPt: 595.28,
  heightPt: 841.89,
  marginsPt: { top: 1, right: 2, bottom: 3, left: 4 },
};

it('returns the URI of the PDF', async () => {
  expect(await pdfRenderer.renderPdf(REQUEST)).toBe('file:///cache/Print/a.pdf');
});

it('passes the page layout in the form that the platform reads', async () => {
  await pdfRenderer.renderPdf(REQUEST);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    width: 595,
    height: 842,
    ...Platform.select({
      ios: { html: REQUEST.html, margins: REQUEST.marginsPt },
      android: {
        html: `${REQUEST.html}<style>@page { margin: 1pt 2pt 3pt 4pt; }</style>`,
        textZoom: 100,
      },
    }),
  });
});
