.notice-heading {
  display: flex;
  align-items: center;
  gap: 12px;
}

.notice-heading h2 {
  font-size: 1.125rem;
}
