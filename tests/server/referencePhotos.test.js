import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@prumo/domain/time';
import { addMember } from '../../dev/demo/accounts.js';
import { CHECK_TASK, createTemplate, uploadPhoto, uploadReferencePhoto } from '../../dev/demo/checklists.js';
import { removeUnusedReferencePhotos } from '../../server/modules/referencePhotos/service.js';
import { JPEG } from '../support/photos.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const server = await setUpTestServer();

const getPhotoStatus = async (person, photoKey) => (await person.send('GET', `/reference-photos/${photoKey}`)).status;

function createGuidedTemplate({ manager, company }, referencePhotoKey) {
  return createTemplate(manager, company.id, { tasks: [{ ...CHECK_TASK, referencePhotoKey }] });
}

test("staff of another store read a reference photo that one store's manager uploaded", async () => {
  const { owner, manager, company, otherStore } = await createTeam(server);
  const otherStaff = await addMember(owner, 'staff', [otherStore]);

  const photoKey = await uploadReferencePhoto(manager, company.id, JPEG);

  assert.equal(await getPhotoStatus(otherStaff, photoKey), 200);
});

test("a template cannot use an answer's photo as a reference photo", async () => {
  const team = await createTeam(server);
  const photoKey = await uploadPhoto(team.owner, team.otherStore, JPEG);

  await assert.rejects(createGuidedTemplate(team, photoKey), /photo_missing/);
});

test("a template cannot use another company's reference photo", async () => {
  const foreignTeam = await createTeam(server);
  const photoKey = await uploadReferencePhoto(foreignTeam.owner, foreignTeam.company.id, JPEG);

  await assert.rejects(createGuidedTemplate(await createTeam(server), photoKey), /photo_missing/);
});

test('the cleanup removes an old reference photo unless a template uses it', async () => {
  const team = await createTeam(server);
  const { manager, company } = team;
  const usedKey = await uploadReferencePhoto(manager, company.id, JPEG);
  const unusedKey = await uploadReferencePhoto(manager, company.id, JPEG);
  await createGuidedTemplate(team, usedKey);
  server.clock.advanceTime(31 * DAY_MS);

  await removeUnusedReferencePhotos(server);

  assert.equal(await getPhotoStatus(manager, usedKey), 200);
  assert.equal(await getPhotoStatus(manager, unusedKey), 404);
});
