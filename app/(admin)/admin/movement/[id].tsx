export { MovementScreen as default } from "@/components/movements/MovementScreen";
