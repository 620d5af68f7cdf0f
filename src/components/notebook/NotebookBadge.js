import { IconBadge } from '../common/IconBadge';
import { NOTEBOOK_ICONS } from './notebookIcons';

export function NotebookBadge({ notebook, size }) {
  return (
    <IconBadge
      icon={NOTEBOOK_ICONS[notebook.icon]}
      hue={notebook.hue}
      size={size}
    />
  );
}
