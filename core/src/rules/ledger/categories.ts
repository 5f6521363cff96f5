import { type Category, isDefaultCategoryId } from '../../model';
import { comparePlain, foldText } from '../../text';

type Known = Category & { id: string };

const mainFirst = (a: Known, b: Known) =>
  Number(Boolean(a.mergedInto)) - Number(Boolean(b.mergedInto)) ||
  Number(a.archived) - Number(b.archived) ||
  Number(isDefaultCategoryId(b.id)) - Number(isDefaultCategoryId(a.id)) ||
  comparePlain(a.id, b.id);

/**
 * Categories of one type are one to the user if their names fold to the same text, or if one was
 * merged into the other. Rows keep their ids, so `ids` lists all that count under the main one.
 */
export function groupCategories(all: readonly Known[], defaultByName: ReadonlyMap<string, string>) {
  const byName = new Map<string, Known[]>();
  const groupOf = new Map<string, Known[]>();
  for (const category of all) {
    const folded = category.name === null ? null : foldText(category.name);
    const defaultId = folded === null ? category.id : defaultByName.get(folded);
    const key = `${category.type} ${defaultId ?? ` ${folded ?? ''}`}`;
    const group = byName.get(key) ?? [];
    group.push(category);
    byName.set(key, group);
    groupOf.set(category.id, group);
  }
  for (const { id, mergedInto = id } of all) {
    const [from, into] = [groupOf.get(id), groupOf.get(mergedInto)];
    if (!from || !into || from === into) continue;
    into.push(...from);
    for (const member of from) groupOf.set(member.id, into);
  }
  return [...new Set(groupOf.values())].flatMap(group =>
    group
      .sort(mainFirst)
      .slice(0, 1)
      .map(({ id, name, type, icon, archived }) => ({
        id,
        name,
        type,
        icon,
        archived,
        ids: group.map(member => member.id),
      }))
  );
}

/** How many more rows a category needs than one on the form's grid, to take that one's place. */
const LEAD_TO_ENTER = 3;

/** The form's grid. Each keeps its place for as long as it stays. `ranked` has the most used first. */
export function keepPlaces(
  held: readonly string[],
  ranked: readonly { id: string; uses: number }[],
  size: number
) {
  const places = Array.from({ length: size }, (_, place) =>
    ranked.find(({ id }) => id === held[place])
  );
  for (const outsider of ranked.filter(one => !places.includes(one))) {
    const weakest = ranked.filter(one => places.includes(one)).at(-1);
    if (places.includes(undefined)) places[places.indexOf(undefined)] = outsider;
    else if (weakest && outsider.uses >= weakest.uses + LEAD_TO_ENTER)
      places[places.indexOf(weakest)] = outsider;
  }
  return places.flatMap(place => place?.id ?? []);
}
