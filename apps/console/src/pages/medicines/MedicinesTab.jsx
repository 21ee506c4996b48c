export const MedicinesTab = () => null;
