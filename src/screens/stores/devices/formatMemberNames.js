import { sortByName } from '@prumo/domain/input';

export default function formatMemberNames(members) {
  return sortByName(members)
    .map((member) => member.name)
    .join(', ');
}
