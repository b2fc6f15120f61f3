export { ReceiptFormScreen as default } from "@/components/movements/form/MovementFormScreen";
