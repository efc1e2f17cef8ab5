import { serveTasks } from "@/workers/protocol";
import { tasks } from "@/workers/tasks";

export default serveTasks(tasks);
