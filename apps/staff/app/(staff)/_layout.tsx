export { StaffLayout as default } from '@/src/features/shell/StaffLayout';
