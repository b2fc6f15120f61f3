export { ReturnFormScreen as default } from "@/components/movements/form/MovementFormScreen";
