export function CheckoutView() {}
