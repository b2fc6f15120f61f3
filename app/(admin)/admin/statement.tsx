export { StatementScreen as default } from "@/components/reports/statement/StatementScreen";
