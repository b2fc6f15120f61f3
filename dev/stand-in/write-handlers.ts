import * as domain from "@fournil/domain";

import type { CallContext, RouteHandlers } from "./route-handlers";
import { runCommand, type WriteRequest } from "./run-command";

type TargetedRequest = WriteRequest & { params: { id: string } };

/** Runs `command` on the section of the record that the request's path names. */
function runOnTarget(
  context: CallContext,
  request: TargetedRequest,
  command: domain.Command,
): { id: string } {
  runCommand(context, context.shop.getSectionOf(request.params.id), request, command);
  const { id } = { ...request.params, ...request.body };
  return { id };
}

function createHandler<Body extends object>(
  createCommand: (targetId: string, body: Body) => domain.Command,
): (request: TargetedRequest & { body: Body }, context: CallContext) => { id: string } {
  return (request, context) =>
    runOnTarget(context, request, createCommand(request.params.id, request.body));
}

function verifySignature(
  { shop, getActor }: CallContext,
  sessionId: string,
  body: domain.RouteBody<"endSession">,
): void {
  const session = shop.getSession(sessionId);
  const witness = body.witnessId ? shop.getAccount(body.witnessId) : null;
  const signer = shop.getAccount(domain.resolveSignerId(getActor(), session, witness));
  shop.verifyPin(signer.username, body.pin);
}

export const writeHandlers: RouteHandlers = {
  recordMovement(request, context) {
    const { body } = request;
    const timeline = runCommand(context, body.section, request, domain.recordMovement(body));
    return { movements: domain.listBookedLines(timeline, body.id) };
  },
  reverseMovement(request, context) {
    const { params, body } = request;
    const section = context.shop.getSectionOf(params.id);
    const timeline = runCommand(context, section, request, domain.reverseMovement(params.id, body));
    return { movements: domain.listBookedLines(timeline, body.id) };
  },
  openSession(request, context) {
    const section = domain.requireFound(context.getActor().section, "The seller's section");
    runCommand(context, section, request, domain.openSession(request.body));
    return { id: request.body.id };
  },
  recordQuickCount(request, context) {
    domain.assertSessionAccess(context.getActor(), context.shop.getSession(request.params.id));
    return runOnTarget(context, request, domain.recordQuickCount(request.params.id, request.body));
  },
  recordPayment(request, context) {
    domain.assertSessionAccess(context.getActor(), context.shop.getSession(request.params.id));
    const { params, body } = request;
    const isRepeatedReference = context.shop.hasReference(
      domain.getReferenceKey(body),
      body.replaces,
    );
    const command = domain.recordPayment(params.id, { ...body, isRepeatedReference });
    return { ...runOnTarget(context, request, command), isRepeatedReference };
  },
  endSession(request, context) {
    verifySignature(context, request.params.id, request.body);
    return runOnTarget(context, request, domain.endSession(request.params.id, request.body));
  },
  signHandover({ body }, context) {
    verifySignature(context, body.fromSessionId, body);
    return runOnTarget(
      context,
      { params: { id: body.fromSessionId }, body },
      domain.signHandover(body),
    );
  },
  confirmHandover(request, context) {
    const { shop } = context;
    const { params, body } = request;
    const seller = shop.verifyPin(shop.getAccount(body.sellerId).username, body.pin);
    runOnTarget(context, request, domain.confirmHandover(params.id, body));
    return shop.issueToken(seller);
  },
  cancelHandover: (request, context) =>
    runOnTarget(context, request, domain.cancelHandover(request.params.id)),
  reopenSession: (request, context) =>
    runOnTarget(context, request, domain.reopenSession(request.params.id)),
  closeSession(request, context) {
    context.shop.verifyPin(context.getActor().username, request.body.pin);
    return runOnTarget(context, request, domain.closeSession(request.params.id));
  },
  queryDelivery: createHandler(domain.queryDelivery),
  answerDeliveryQuery: createHandler(domain.answerDeliveryQuery),
  ruleOnDispute: createHandler(domain.ruleOnDispute),
  correctCount: createHandler(domain.correctCount),
  correctPrice: createHandler(domain.correctPrice),
  excuseShortfall: createHandler(domain.excuseShortfall),
  validateSession: createHandler(domain.validateSession),
};
