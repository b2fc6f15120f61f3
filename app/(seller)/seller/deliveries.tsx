export { DeliveriesScreen as default } from "@/components/seller/DeliveriesScreen";
