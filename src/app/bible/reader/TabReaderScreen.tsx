import type { ReactElement } from 'react';
import { links } from '../../../navigation/links';
import { Reader } from './Reader';

export default function TabReaderScreen(): ReactElement {
  return <Reader linkTo={links.reader} resumes />;
}
