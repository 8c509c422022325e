export { MyReportsScreen as default } from '../features/hazards';
