export { NewTaskScreen as default } from '../../src/features/tasks/NewTaskScreen';
