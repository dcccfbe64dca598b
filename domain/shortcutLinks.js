import { MAX_NAME_LENGTH, foldText } from './text';

const LINK_PATTERN =
  /^amble:\/\/complete\/([a-z0-9-]+)\/?\?(?:[^#]*&)?token=([a-z0-9]+)(?:[&#].*)?$/;

export const toActionName = habitName =>
  foldText(habitName)
    .match(/[a-z0-9]+/g)
    ?.join('-')
    .slice(0, MAX_NAME_LENGTH) ?? 'habit';

export const toShortcutLink = ({ actionName, token }) =>
  `amble://complete/${actionName}?token=${token}`;

/** Returns `{ actionName, token }`, or null for a malformed link. */
export const parseShortcutLink = url => {
  const match = LINK_PATTERN.exec(url.trim().toLowerCase());
  return match && { actionName: match[1], token: match[2] };
};
