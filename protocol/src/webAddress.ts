/** Takes in a pair of brackets, and leaves out the punctuation of the sentence around it. */
export const WEB_ADDRESS = /\b(?:https?:\/\/|www\.)(?:[^\s<>"()]|\([^\s()]*\))+(?<![.,;:!?'’”\]])/i;

export function urlOfWebAddress(address: string): string {
  return address.replace(/^(?=www\.)/i, 'https://').replace(/^\w+/, scheme => scheme.toLowerCase());
}

export function firstUrlIn(text: string): string | undefined {
  const address = WEB_ADDRESS.exec(text)?.[0];
  return address && urlOfWebAddress(address);
}
