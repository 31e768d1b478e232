/** Names a container as its label does: "Molho de tomate #2". */
export default function formatContainerName({ productName, copyCount }, copyNumber) {
  return copyNumber && copyCount > 1 ? `${productName} #${copyNumber}` : productName;
}
