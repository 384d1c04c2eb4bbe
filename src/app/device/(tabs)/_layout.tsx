export { DashboardTabs as default } from '@/features/dashboard/DashboardTabs';
