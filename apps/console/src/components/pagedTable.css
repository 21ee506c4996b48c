.paged-table {
  overflow-x: auto;
}

/* Too narrow for columns: each row is a card, with a label beside each value. */
@media (max-width: 54em) {
  .paged-table thead {
    display: none;
  }

  .paged-table tr {
    display: block;
    padding-block: 10px;
  }

  .paged-table td {
    display: flow-root;
    padding: 2px 5px 2px 0;
    overflow-wrap: anywhere;
  }

  .paged-table td:not(:first-child) {
    padding-left: 8rem;
  }

  .paged-table td:not(:first-child)::before {
    content: attr(data-title);
    float: left;
    width: 7.5rem;
    margin-left: -8rem;
    color: var(--muted);
    font-size: var(--mantine-font-size-xs);
    font-weight: 400;
    text-align: left;
    white-space: normal;
  }
}
