.photo {
  display: block;
}

.photo-fitted {
  max-width: 80vw;
  max-height: 65vh;
}

.pdf {
  width: min(80vw, 60rem);
  height: 75vh;
  border: 0;
}
