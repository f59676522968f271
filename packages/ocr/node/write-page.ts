import { writeReaderPage } from './reader-page';

writeReaderPage(process.argv[2]!);
