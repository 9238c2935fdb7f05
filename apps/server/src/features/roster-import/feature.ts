import { childKey } from '@rollbook/core/children/names';
import { rosterImportApi } from '@rollbook/core/roster-import/api';
import { nameKey } from '@rollbook/core/roster-import/names';
import { unique } from '@rollbook/core/shared/collections';
import { dateIn } from '@rollbook/core/shared/dates';
import { listLocations } from '#features/institution/queries';
import type { Feature } from '#platform/feature';
import { found, slowRoute } from '#platform/http/route';
import { sendResult } from './answer';
import { findDifferences } from './differences';
import { findLookalikes } from './lookalikes';
import { readInWorker } from './reader';
import { findKnown, loadRoll, openClasses, storeChildren } from './service';
import { readUpload } from './upload';

export const rosterImport: Feature = {
  routes: [
    slowRoute(rosterImportApi.run, async ({ app, db, caller, request, reply, now }) => {
      const { fields, bytes } = await readUpload(request);
      const { locationId, classId, sameChild = {} } = fields;
      const locations = await listLocations(db, caller);
      const { timeZone, country } = found(locations.find(({ id }) => id === locationId));
      const otherLocations = locations.filter(({ id }) => id !== locationId).map(({ name }) => name);
      const today = dateIn(timeZone, now);
      const classes = await openClasses(db, locationId);
      const chosen = classId ? found(classes.find(({ id }) => id === classId)) : undefined;
      const classNames = classes.map(({ name }) => name);

      const list = await readInWorker({
        bytes,
        settings: { ...fields, otherLocations, today, country, classNames, className: chosen?.name },
      });
      const roll = await loadRoll(db);
      const lookalikes = await findLookalikes(db, list.children, roll.ids);
      for (const { id, index } of lookalikes)
        if (sameChild[id]) roll.ids.set(childKey(found(list.children[index])), id);
      if (lookalikes.some(({ id }) => sameChild[id] === undefined)) list.questions.push({ field: 'sameChild' });
      const known = await findKnown(roll, list.children);
      const differences = await findDifferences(db, list, { childIds: roll.ids, classes, today });
      const [isKnown, existing] = [new Set(known), new Set(classNames.map(nameKey))];
      const newClasses = unique(
        list.children.map(({ className }, index) => (isKnown.has(index) ? '' : className)),
      ).filter((name) => name && !existing.has(nameKey(name)));

      const { institutionId, language } = caller;
      const target = { institutionId, language, locationId, chosen, startsOn: fields.startsOn ?? today };
      const mayStore = fields.commit && list.questions.length === 0;
      const stored = mayStore ? await storeChildren(app.database, target, roll, list.children) : null;
      const { places: _, problems, ...rest } = list;
      return sendResult(reply, {
        ...rest,
        problems: [...problems, ...differences],
        known,
        lookalikes,
        newClasses,
        stored,
      });
    }),
  ],
};
