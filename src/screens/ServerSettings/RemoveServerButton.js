import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { getHost } from '../../api/endpointUrl';
import { Button } from '../../components/common/Button';
import { DeleteDialog } from '../../components/common/DeleteDialog';
import { useServices } from '../../context/ServicesContext';

export function RemoveServerButton({ onRemoved, style }) {
  const { server, config } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const consequence = config.organizer.url
    ? `New notes will be sent to the app’s own server, ${getHost(config.organizer.url)}.`
    : 'New notes will wait in Inbox until you add another, or choose On this phone.';

  async function removeServer() {
    await server.removeServer();
    onRemoved();
  }

  return (
    <>
      <Button
        label="Remove this server"
        icon={Trash2}
        variant="dangerOutline"
        onPress={() => setIsConfirming(true)}
        style={style}
      />
      {isConfirming && (
        <DeleteDialog
          title="Remove this server?"
          message={`This removes its address and key. ${consequence}`}
          confirmLabel="Remove"
          onConfirm={removeServer}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
