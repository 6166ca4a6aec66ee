export { EquipmentScreen as default } from '@/screens/equipment';
