const AlertReceiptHandler = () => null;

export default AlertReceiptHandler;
