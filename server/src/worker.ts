import { serveTasks } from "@/workers/protocol";
import { keepFreeingSharedMemory } from "@/workers/sharedMemory";
import { tasks } from "@/workers/tasks";

keepFreeingSharedMemory();

export default serveTasks(tasks);
