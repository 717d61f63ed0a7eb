import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { BillScope } from '@/api/bills/billKeys';
import { fetchAllBills } from '@/api/bills/bills';
import type { Bill } from '@/domain/bills/bill';
import { getDayKey } from '@/domain/bills/calendarKeys';
import { renderReceiptHtml } from '@/domain/bills/receipt';
import { CSV_MIME_TYPE } from '@/domain/csv/formatCsv';
import { useServices } from '@/hooks/useServices';
import { formatReceipt } from '@/locales/formatBills';
import { formatBillsCsv } from '@/locales/formatBillsCsv';

/** Shares every bill of the scope's party as CSV, whatever the scope's filter. */
export function useExportBills(scope: BillScope): UseMutationResult<void, Error, void> {
  const { backend, files } = useServices();
  return useMutation({
    async mutationFn() {
      const bills = await fetchAllBills(backend, { ...scope, filter: null });
      const baseName = scope.party === 'userId' ? 'bills' : 'issued-bills';
      await files.shareText({
        fileName: `${baseName}-${getDayKey(new Date())}.csv`,
        text: formatBillsCsv(bills),
        mimeType: CSV_MIME_TYPE,
      });
    },
  });
}

export function useShareBillPdf(): UseMutationResult<void, Error, Bill> {
  const { files, pdfPrinter } = useServices();
  return useMutation({
    async mutationFn(bill) {
      const html = renderReceiptHtml(formatReceipt(bill));
      const uri = await pdfPrinter.printToFile(html, `bill-${bill.number}-${bill.dayKey}.pdf`);
      await files.shareFile({ uri, mimeType: 'application/pdf' });
    },
  });
}
