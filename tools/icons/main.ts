import { writeAppIcons } from './appIcons';
import { writeIconFont } from './iconFont';

await writeAppIcons();
await writeIconFont();
