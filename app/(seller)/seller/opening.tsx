export { OpeningScreen as default } from "@/components/count/OpeningScreen";
