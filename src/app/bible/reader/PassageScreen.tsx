import type { ReactElement } from 'react';
import { links } from '../../../navigation/links';
import { Reader } from './Reader';

export default function PassageScreen(): ReactElement {
  return <Reader linkTo={links.passage} resumes={false} />;
}
