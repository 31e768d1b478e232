import { MANAGER_ROLES, OWNER_ROLES } from '@prumo/domain/access';
import AuditLogScreen from './audit/AuditLogScreen';
import CreateCompanyScreen from './CreateCompanyScreen';
import CreateStoreScreen from './CreateStoreScreen';
import deletedStoreRoutes from './deleted/routes';
import DevicesScreen from './devices/DevicesScreen';
import EditCompanyScreen from './EditCompanyScreen';
import EditStoreScreen from './EditStoreScreen';
import JoinCompanyScreen from './JoinCompanyScreen';
import AddMemberScreen from './members/AddMemberScreen';
import EditMemberScreen from './members/EditMemberScreen';
import InviteCodeScreen from './members/InviteCodeScreen';
import InviteMemberScreen from './members/InviteMemberScreen';
import MemberCodeScreen from './members/MemberCodeScreen';
import MembersScreen from './members/MembersScreen';
import RemoveMemberScreen from './members/RemoveMemberScreen';
import SignInSheetScreen from './members/SignInSheetScreen';
import StorePickerScreen from './StorePickerScreen';
import StoresScreen from './StoresScreen';

export default [
  ...deletedStoreRoutes,
  { name: 'StorePicker', component: StorePickerScreen },
  { name: 'JoinCompany', component: JoinCompanyScreen },
  { name: 'CreateCompany', component: CreateCompanyScreen },
  { name: 'CreateStore', component: CreateStoreScreen },
  {
    name: 'Stores',
    component: StoresScreen,
    roles: MANAGER_ROLES,
    menu: { section: 'company', icon: 'storefront-outline', labelKey: 'stores.title' },
  },
  { name: 'EditStore', component: EditStoreScreen, roles: MANAGER_ROLES },
  { name: 'EditCompany', component: EditCompanyScreen, roles: OWNER_ROLES },
  {
    name: 'Members',
    component: MembersScreen,
    roles: MANAGER_ROLES,
    menu: { section: 'company', icon: 'account-group-outline', labelKey: 'members.title' },
  },
  { name: 'InviteMember', component: InviteMemberScreen, roles: MANAGER_ROLES },
  { name: 'InviteCode', component: InviteCodeScreen, roles: MANAGER_ROLES },
  { name: 'AddMember', component: AddMemberScreen, roles: MANAGER_ROLES },
  { name: 'MemberCode', component: MemberCodeScreen, roles: MANAGER_ROLES },
  { name: 'SignInSheet', component: SignInSheetScreen, roles: MANAGER_ROLES },
  { name: 'EditMember', component: EditMemberScreen, roles: MANAGER_ROLES },
  { name: 'RemoveMember', component: RemoveMemberScreen, roles: MANAGER_ROLES },
  {
    name: 'Devices',
    component: DevicesScreen,
    roles: MANAGER_ROLES,
    menu: { section: 'company', icon: 'cellphone', labelKey: 'devices.title' },
  },
  {
    name: 'AuditLog',
    component: AuditLogScreen,
    roles: OWNER_ROLES,
    menu: { section: 'company', icon: 'text-box-search-outline', labelKey: 'audit.title' },
  },
];
