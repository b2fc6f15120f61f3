import type { FastifyInstance } from "fastify";
import { registerAuditRoutes } from "./audit/routes";
import { registerAuthRoutes } from "./auth/routes";
import { registerBackupRoutes } from "./backups/routes";
import { registerHandoverRoutes } from "./handovers/routes";
import { registerMovementRoutes } from "./movements/routes";
import { registerPaymentRoutes } from "./payments/routes";
import { registerProductImportRoutes } from "./product-import/routes";
import { registerProductRoutes } from "./products/routes";
import { registerReportRoutes } from "./reports/routes";
import { registerReviewRoutes } from "./review/routes";
import { registerSealRoutes } from "./seals/routes";
import { registerSessionRoutes } from "./sessions/routes";
import { registerShopRoutes } from "./shop/routes";
import { registerStockRoutes } from "./stock/routes";
import { registerSystemRoutes } from "./system/routes";
import { registerUserRoutes } from "./users/routes";
import { registerCorrectionRoutes } from "./corrections/routes";

export function registerRoutes(app: FastifyInstance): void {
  registerShopRoutes(app);
  registerAuthRoutes(app);
  registerUserRoutes(app);
  registerProductRoutes(app);
  registerProductImportRoutes(app);
  registerStockRoutes(app);
  registerMovementRoutes(app);
  registerSessionRoutes(app);
  registerPaymentRoutes(app);
  registerHandoverRoutes(app);
  registerCorrectionRoutes(app);
  registerReviewRoutes(app);
  registerReportRoutes(app);
  registerAuditRoutes(app);
  registerSealRoutes(app);
  registerBackupRoutes(app);
  registerSystemRoutes(app);
}
