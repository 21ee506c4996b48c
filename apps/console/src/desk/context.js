import {createContext, useContext} from 'react';

// What a clinical sign-in keeps running on every page. DeskShell fills it.
export const DeskContext = createContext(null);

export const useDesk = () => useContext(DeskContext);
