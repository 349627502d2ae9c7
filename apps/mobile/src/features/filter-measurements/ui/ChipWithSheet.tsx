import { useState, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { BarTextLimit, Button, Chip, Sheet, type IconName } from "@/shared/ui";

interface Props {
  icon: IconName;
  label: string;
  selected: boolean;
  title: string;
  children: ReactNode;
}

/** A chip that names a filter's value, and opens the sheet that changes it. */
export function ChipWithSheet({ title, children, ...chip }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);

  function open() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <BarTextLimit>
        <Chip {...chip} onPress={open} />
      </BarTextLimit>
      {isOpen && (
        <Sheet title={title} onClose={close} footer={<Button label="Done" onPress={close} />}>
          {children}
        </Sheet>
      )}
    </>
  );
}
