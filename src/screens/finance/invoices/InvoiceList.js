export default function InvoiceList() {
  return null;
}
