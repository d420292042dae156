interface OrderSheetProps {
  orderId: string;
  onClose: () => void;
}

export function OrderSheet(_props: OrderSheetProps) {
  return null;
}
