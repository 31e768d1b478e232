// A request is `{params?, query?, body?, file?}`. With `file`, the body is multipart.
// A route is `METHOD /path`. A route's further samples add a description: `GET /runs (history)`.
import { createFileForm } from '../../../dev/server/apiClient.js';

export const FIRST_PAGE = { cursor: '', limit: 50 };

export const isSuccess = (response) => response.status < 300;

/** Returns the path and query string of `request`. An array in `query` becomes a repeated parameter. */
export function buildPath(route, { params, query = {} }) {
  const pathname = route.split(' ')[1].replace(/:(\w+)/g, (_match, name) => encodeURIComponent(params[name]));
  const parameters = Object.entries(query).flatMap(([name, values]) =>
    [values ?? []].flat().map((value) => [name, value]),
  );
  return `${pathname}?${new URLSearchParams(parameters)}`;
}

function buildBody({ body, file }) {
  if (file === undefined) return body;
  const form = createFileForm(file, 'upload');
  for (const [name, value] of Object.entries(body ?? {})) {
    form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  return form;
}

export function sendRequest(caller, route, request) {
  return caller.send(route.split(' ')[0], buildPath(route, request), buildBody(request));
}

function listNestedFields(parent, parentPath) {
  if (typeof parent !== 'object' || parent === null) return [];
  return Object.entries(parent).flatMap(([name, value]) => {
    const path = `${parentPath}.${name}`;
    return [{ path, value }, ...listNestedFields(value, path)];
  });
}

/** Lists each field of `request`, nested ones included, as `{path, value}` with a path such as `body.tasks.0.id`. */
export function listFields(request) {
  return ['params', 'query', 'body'].flatMap((source) => listNestedFields(request[source], source));
}

/** Returns a copy of `request` with `value` at `path`. */
export function replaceField(request, path, value) {
  const copy = structuredClone(request);
  const names = path.split('.');
  const parent = names.slice(0, -1).reduce((object, name) => object[name], copy);
  parent[names.at(-1)] = value;
  return copy;
}
