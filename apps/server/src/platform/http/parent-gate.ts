import type { FastifyRequest } from 'fastify';
import type { App } from '../app';
import { addressOf, spend, type Limit } from '../rate-limit';
import { MINUTE } from '../time';
import { findParent, type ParentCaller } from './callers';

const DEAD_LINKS: Limit = { name: 'deadParentLinks', most: 100, per: 15 * MINUTE };
const CHANGES: Limit = { name: 'parentChanges', most: 300, per: 10 * MINUTE };

/** The parent behind a link. Links that work never count against an address, which many families may share. */
export async function admitParent(app: App, request: FastifyRequest, token: string): Promise<ParentCaller | undefined> {
  const parent = await findParent(app.database, token, app.clock());
  if (!parent) await spend(app, DEAD_LINKS, addressOf(request));
  else if (request.method !== 'GET') await spend(app, CHANGES, parent.parentId);
  return parent;
}
