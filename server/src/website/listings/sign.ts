import { html, signPage, type OwnSale } from '@saturhaul/domain';
import QRCode from 'qrcode';
import type { Settings } from '../../settings';
import { text } from '../text';
import { formatDate, formatHours } from '../ui/format';

const { sign, site } = text;

const createQrDataUrl = async (link: string): Promise<string> => {
  const svg = await QRCode.toString(link, { type: 'svg', margin: 0 });
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
};

export const printableSign = async ({ PUBLIC_URL }: Settings, sale: OwnSale): Promise<string> =>
  signPage({
    sale,
    words: { ...sign, headline: site.kinds[sale.kind], formatDate, formatHours },
    qrPicture: await createQrDataUrl(`${PUBLIC_URL}/s/${sale.id}`),
    controls: html`
      <link rel="stylesheet" href="/site/sign.css" />
      <script type="module" src="/site/site.js"></script>
      <a href="/listings">${sign.back}</a>
      <button data-print hidden>${sign.print}</button>
      ${(sale.status === 'draft' || sale.visibility !== 'public') && html`<p>${sign.hidden}</p>`}
    `,
  });
