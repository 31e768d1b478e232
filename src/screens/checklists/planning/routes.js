import { MANAGER_ROLES } from '@prumo/domain/access';
import EquipmentFormScreen from '../equipment/EquipmentFormScreen';
import EquipmentScreen from '../equipment/EquipmentScreen';
import RoutineFormScreen from './routines/RoutineFormScreen';
import StoreRoutineScreen from './routines/StoreRoutineScreen';
import ScheduleFormScreen from './ScheduleFormScreen';
import SchedulesScreen from './SchedulesScreen';
import TemplateFormScreen from './TemplateFormScreen';
import TemplatesScreen from './TemplatesScreen';

export default [
  {
    name: 'Templates',
    component: TemplatesScreen,
    roles: MANAGER_ROLES,
    menu: { section: 'operations', icon: 'clipboard-list-outline', labelKey: 'templates.title' },
  },
  { name: 'TemplateForm', component: TemplateFormScreen, roles: MANAGER_ROLES },
  {
    name: 'Equipment',
    component: EquipmentScreen,
    roles: MANAGER_ROLES,
    menu: { section: 'operations', icon: 'fridge-outline', labelKey: 'equipment.title' },
  },
  { name: 'EquipmentForm', component: EquipmentFormScreen, roles: MANAGER_ROLES },
  {
    name: 'Schedules',
    component: SchedulesScreen,
    roles: MANAGER_ROLES,
    menu: { section: 'operations', icon: 'calendar-clock-outline', labelKey: 'schedules.title' },
  },
  { name: 'RoutineForm', component: RoutineFormScreen, roles: MANAGER_ROLES },
  { name: 'StoreRoutine', component: StoreRoutineScreen, roles: MANAGER_ROLES },
  { name: 'ScheduleForm', component: ScheduleFormScreen, roles: MANAGER_ROLES },
];
