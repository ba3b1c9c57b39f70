/* A phone draws no focus ring; the field's own border shows the focus. */
input {
  outline: none;
}
