import buildPath from '../../utils/buildPath';
import getScopeParameters from '../scope/getScopeParameters';

export const OFFLINE_STORES_SOURCE = { path: '/offline-stores' };

export function getDevicesSource({ memberId, ...scope }) {
  return { path: buildPath('/devices', { ...getScopeParameters(scope), member: memberId }), isPaged: true };
}
