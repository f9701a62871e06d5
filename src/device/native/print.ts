import { generatePDF } from 'react-native-html-to-pdf';
import Printer from 'react-native-print';
import type { Device } from '../device';

const US_LETTER_POINTS = { width: 612, height: 792 };

export const print: Device['print'] = async ({ name, html }) => {
  // The name can hold a seller's own words, so it names the job and never the file.
  const { filePath } = await generatePDF({
    html,
    ...US_LETTER_POINTS,
    // On iOS the paper is beige and backgrounds are dropped unless these are set.
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
  await Printer.print({ filePath, jobName: name });
};
