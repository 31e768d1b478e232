import {
  ANSWER_FLAGS,
  createRunSchema,
  excuseRunSchema,
  extendRunSchema,
  finishRunSchema,
  reassignRunSchema,
  RUN_STATUSES,
  runActionSchema,
  submitAnswersSchema,
} from '@prumo/domain/checklists';
import { createTextSchema, dateSchema, idSchema, MAX_NAME_LENGTH, pageFields } from '@prumo/domain/validation';
import { z } from 'zod';
import { authorizeRequest } from '../../http/authorize.js';
import { handleLimitedRead } from '../../http/limitedReads.js';
import { validateBody, validateQuery } from '../../http/validate.js';
import { cancelRun, closeRun, excuseRun, extendRun, reassignRun } from './actions.js';
import { createUnscheduledRun } from './creation.js';
import {
  requireRunAnswerAccess,
  requireRunChangeAccess,
  requireRunListAccess,
  requireRunReadAccess,
  requireRunStartAccess,
  requireRunWriteAccess,
} from './policies.js';
import { getRun, listRuns } from './reading.js';
import { finishRun, submitAnswers } from './submission.js';

const listQuerySchema = z
  .object({
    store: idSchema,
    date: dateSchema,
    from: dateSchema,
    to: dateSchema,
    userId: idSchema,
    status: z.enum(RUN_STATUSES),
    flag: z.enum(['alert', ...ANSWER_FLAGS]),
    search: createTextSchema(MAX_NAME_LENGTH),
    assignee: z.literal('me'),
    include: z.literal('answers'),
    exclude: z.literal('upcoming'),
  })
  .partial()
  .extend(pageFields);

/** A run's body grows with each answer, so a client that syncs can decline it (RFC 7240). */
function sendSubmittedRun(request, response, run) {
  if (request.get('Prefer') === 'return=minimal') response.status(204).end();
  else response.json(run);
}

export function addRunRoutes(router, dependencies) {
  router.get(
    '/runs',
    authorizeRequest(requireRunListAccess),
    validateQuery(listQuerySchema),
    handleLimitedRead((readDependencies, request) =>
      listRuns(readDependencies, request.member, request.storeIds, request.validQuery),
    ),
  );

  router.post(
    '/runs',
    authorizeRequest(requireRunStartAccess),
    validateBody(createRunSchema),
    async (request, response) => {
      response.status(201).json(await createUnscheduledRun(dependencies, request.member, request.body));
    },
  );

  router.get('/runs/:id', authorizeRequest(requireRunReadAccess), async (request, response) => {
    response.json(await getRun(dependencies, request.member, request.params.id));
  });

  router.post(
    '/runs/:id/answers',
    authorizeRequest(requireRunAnswerAccess),
    validateBody(z.compile(submitAnswersSchema)),
    async (request, response) => {
      const run = await submitAnswers(dependencies, request.member, request.target, request.body);
      sendSubmittedRun(request, response, run);
    },
  );

  router.post(
    '/runs/:id/finish',
    authorizeRequest(requireRunAnswerAccess),
    validateBody(z.compile(finishRunSchema)),
    async (request, response) => {
      const run = await finishRun(dependencies, request.member, request.target, request.body);
      sendSubmittedRun(request, response, run);
    },
  );

  router.post(
    '/runs/:id/excuse',
    authorizeRequest(requireRunChangeAccess),
    validateBody(excuseRunSchema),
    async (request, response) => {
      response.json(await excuseRun(dependencies, request.member, request.target, request.body));
    },
  );

  router.post(
    '/runs/:id/extend',
    authorizeRequest(requireRunChangeAccess),
    validateBody(extendRunSchema),
    async (request, response) => {
      response.json(await extendRun(dependencies, request.member, request.target, request.body));
    },
  );

  router.post(
    '/runs/:id/reassign',
    authorizeRequest(requireRunChangeAccess),
    validateBody(reassignRunSchema),
    async (request, response) => {
      response.json(await reassignRun(dependencies, request.member, request.target, request.body));
    },
  );

  router.post(
    '/runs/:id/close',
    authorizeRequest(requireRunChangeAccess),
    validateBody(runActionSchema),
    async (request, response) => {
      response.json(await closeRun(dependencies, request.member, request.target, request.body));
    },
  );

  router.post(
    '/runs/:id/cancel',
    authorizeRequest(requireRunWriteAccess),
    validateBody(runActionSchema),
    async (request, response) => {
      response.json(await cancelRun(dependencies, request.member, request.target, request.body));
    },
  );
}
