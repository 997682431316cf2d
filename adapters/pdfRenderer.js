import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

function appendPageMargins(html, { top, right, bottom, left }) {
  // The HTML parser moves an element that follows </html> into the body.
  return `${html}<style>@page { margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }</style>`;
}

async function renderPdf({ html, widthPt, heightPt, marginsPt }) {
  // Android ignores `margins`, and without `textZoom` it applies the system font scale.
  const platformOptions =
    Platform.OS === 'android'
      ? { html: appendPageMargins(html, marginsPt), textZoom: 100 }
      : { html, margins: marginsPt };
  const { uri } = await printToFileAsync({
    ...platformOptions,
    // Android reads the page size as integers.
    width: Math.round(widthPt),
    height: Math.round(heightPt),
  });
  return uri;
}

export const pdfRenderer = { renderPdf };
