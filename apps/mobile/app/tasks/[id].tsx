export { EditTaskScreen as default } from '../../src/features/tasks/EditTaskScreen';
