import { generatePDF } from 'react-native-html-to-pdf';
import Printer from 'react-native-print';
import type { Device } from '../device';

const US_LETTER_POINTS = { width: 612, height: 792 };
/** 0.4 in, as in the printouts' `@page` rule. Only iOS reads it. */
const MARGIN_POINTS = 29;

export const print: Device['print'] = async ({ name, html }) => {
  // The name can hold a seller's own words, so it names the job and never the file.
  const { filePath } = await generatePDF({
    html,
    ...US_LETTER_POINTS,
    // The iOS defaults are a beige `bgColor`, no backgrounds and a 10-point `padding`.
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
    padding: MARGIN_POINTS,
  });
  await Printer.print({ filePath, jobName: name });
};
