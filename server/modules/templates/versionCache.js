// Every submission needs the tasks of its run, and a stored template version never changes.
import { LRUCache } from 'lru-cache';
import { findTemplateVersion } from './queries.js';

const MAX_TOTAL_JSON_LENGTH = 4_000_000;

const versionsByKey = new LRUCache({
  maxSize: MAX_TOTAL_JSON_LENGTH,
  sizeCalculation: (templateVersion) => JSON.stringify(templateVersion).length,
});

/**
 * Like `findTemplateVersion`, but callers share the result and must not change it. `revision` is the row's xmin, which
 * tells it from a version that had the same number before a restore or a failover.
 */
export async function findCachedTemplateVersion(client, templateId, version, revision) {
  const key = `${templateId}/${version}/${revision}`;
  if (versionsByKey.has(key)) return versionsByKey.get(key);

  const templateVersion = await findTemplateVersion(client, templateId, version);
  if (templateVersion) versionsByKey.set(key, templateVersion);
  return templateVersion;
}
