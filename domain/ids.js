import { parse, v4, v5 } from 'uuid';

// Every derived id depends on this namespace, so it must never change.
const NAMESPACE = parse('7c1f0a52-3d6e-4b8a-9f47-2e5b6d90c3a1');

export const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export const createId = () => v4();

export const createToken = () => v4().replace(/-/g, '');

/** Returns the same uuid for the same parts on every device. */
export const deriveId = (...parts) => v5(parts.join('/'), NAMESPACE);
