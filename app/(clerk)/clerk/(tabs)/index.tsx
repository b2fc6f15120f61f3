export { MovementsScreen as default } from "@/components/movements/MovementsScreen";
